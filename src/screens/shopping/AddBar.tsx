import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import { Button } from "../../components/controls/Button";
import { Touchable } from "../../components/controls/Touchable";
import { FieldError } from "../../components/feedback/Hint";
import { PlainInput } from "../../components/forms/PlainInput";
import { Icon } from "../../components/Icon";
import { splitLines } from "../../domain/shopping/itemText";
import type { ItemInput } from "../../domain/shopping/shoppingList";
import { useDiscardDialog } from "../../hooks/useDiscardDialog";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { SuggestionChips } from "./SuggestionChips";
import { useAddBarText } from "./useAddBarText";
import { useIsButtonBelow } from "./useIsButtonBelow";

const MAX_VISIBLE_LINE_COUNT = 3;
const MIN_HEIGHT = 54;

interface AddBarProps {
  listId: string;
  autoFocus?: boolean;
  /** Resolves to whether `items` were stored. */
  saveItems: (items: ItemInput[]) => Promise<boolean>;
}

export function AddBar({ listId, autoFocus, saveItems }: AddBarProps): ReactNode {
  const navigation = useNavigation();
  const askToDiscard = useDiscardDialog();
  const { t } = useI18n();
  const { colors, borderWidth, touchTarget, textScale, isSimple } = useTheme();
  const { text, error, draftItem, changeText, submit, submitName } = useAddBarText(saveItems);
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const isBlank = text.trim() === "";
  const hasSeveralLines = splitLines(text).length > 1;
  const isButtonBelow = useIsButtonBelow();
  // With the button below, a row of chips would leave no room for the list above the keyboard.
  const hasSuggestions = !isButtonBelow && error === undefined && (isBlank || draftItem !== undefined);
  const idleBorderColor = isFocused ? colors.primary : colors.outline;

  usePreventRemove(!isBlank, ({ data }) => askToDiscard(() => navigation.dispatch(data.action)));

  const submitAndFocus = (): void => {
    submit();
    inputRef.current?.focus();
  };

  return (
    <>
      {error !== undefined && <FieldError message={error} />}
      {hasSuggestions && (
        <SuggestionChips listId={listId} query={draftItem?.name ?? ""} onSelect={submitName} />
      )}
      <View
        style={[
          styles.bar,
          !isButtonBelow && styles.sideBySide,
          !isButtonBelow && hasSeveralLines && styles.bottomAligned,
        ]}
      >
        <View
          style={[
            styles.frame,
            !isButtonBelow && styles.fill,
            {
              minHeight: Math.max(touchTarget, MIN_HEIGHT),
              borderWidth,
              borderColor: error === undefined ? idleBorderColor : colors.error,
              backgroundColor: colors.surface,
            },
          ]}
        >
          <PlainInput
            ref={inputRef}
            aria-label={t("shopping.addBar.label")}
            accessibilityHint={error}
            placeholder={t(textScale > 1 ? "shopping.itemForm.name" : "shopping.addBar.placeholder")}
            value={text}
            onChangeText={changeText}
            autoFocus={autoFocus}
            // A single-line input drops the line breaks of a pasted list.
            multiline
            numberOfLines={hasSeveralLines ? MAX_VISIBLE_LINE_COUNT : 1}
            submitBehavior="submit"
            enterKeyHint="next"
            onSubmitEditing={submit}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </View>
        {isSimple ? (
          <Button label={t("common.add")} onPress={submitAndFocus} />
        ) : (
          <Touchable
            role="button"
            aria-label={t("common.add")}
            onPress={submitAndFocus}
            style={[styles.addButton, { backgroundColor: colors.primary }]}
          >
            <Icon name="add" size={26} color="onPrimary" />
          </Touchable>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm },
  sideBySide: { flexDirection: "row" },
  bottomAligned: { alignItems: "flex-end" },
  fill: { flex: 1 },
  frame: { justifyContent: "center", borderRadius: RADIUS.field },
  input: { paddingHorizontal: SPACING.lg, paddingTop: 14, paddingBottom: 14 },
  addButton: {
    width: MIN_HEIGHT,
    minHeight: MIN_HEIGHT,
    justifyContent: "center",
    borderRadius: RADIUS.button,
  },
});
