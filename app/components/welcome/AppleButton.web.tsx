export { ApplePageButton as AppleButton } from "./ApplePageButton";
