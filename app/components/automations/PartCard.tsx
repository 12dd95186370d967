import Delete from "@material-symbols/svg-400/rounded/delete.svg";
import { Card } from "components/kit/Card";
import { IconButton } from "components/kit/IconButton";
import { Txt } from "components/kit/Txt";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";

interface PartCardProps {
  title: string;
  buttons?: ReactNode;
  onRemove: () => void;
  testID: string;
}

/** One condition or action in the editor. */
export function PartCard({
  title,
  buttons,
  onRemove,
  testID,
  children,
}: PropsWithChildren<PartCardProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID={testID}>
      <View style={styles.head}>
        <Txt variant="strong" style={styles.title}>
          {title}
        </Txt>
        {buttons}
        <IconButton
          icon={Delete}
          label={t("automations.form.remove", { title })}
          onPress={onRemove}
          testID="remove"
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", gap: space.s },
  title: { flex: 1 },
});
