import type { CommandBar } from "@companion/core/commandRules";
import Key from "@material-symbols/svg-400/rounded/key.svg";
import { useNavigation } from "@react-navigation/native";
import { Banner } from "components/kit/Banner";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { linkAccount } from "utils/linkAccount";

/** Says why commands cannot be used, and what to do about it. A needed re-link is the connection banner's to say. */
export function CommandBarNotice({
  bar,
}: {
  bar: CommandBar | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (bar === null || bar === "relink_required") return null;

  const notice = { message: t(`commands.errors.${bar}`), testID: `bar-${bar}` };
  if (bar === "key_required")
    return (
      <Banner
        {...notice}
        tone="warning"
        icon={Key}
        action={{
          label: t("commands.key.title"),
          onPress: () => navigation.navigate("AddKey"),
        }}
      />
    );
  if (bar === "not_permitted")
    return (
      <Banner
        {...notice}
        action={{
          label: t("commands.grant"),
          onPress: () => void linkAccount(),
        }}
      />
    );
  return (
    <Banner {...notice} tone={bar === "proxy_required" ? "warning" : "muted"} />
  );
}
