import { StyleSheet } from "react-native";
import { radius } from "utils/theme";

export const mapStyles = StyleSheet.create({
  short: { height: 220, borderRadius: radius.card },
  tall: { flexGrow: 1, minHeight: 320, borderRadius: radius.card },
});
