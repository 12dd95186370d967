import { View } from "react-native";

export default function Drawing() {
  return <View />;
}
