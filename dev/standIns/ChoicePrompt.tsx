import { type ReactNode, useEffect, useState } from "react";
import { DeviceEventEmitter, Modal, StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { CancellationError } from "@/lib/errors";
import Button from "@/ui/Button";
import Card from "@/ui/Card";
import SectionHeading from "@/ui/SectionHeading";
import { createTheme } from "@/ui/theme/theme";

const PROMPT_EVENT = "choicePrompt";
const THEME = createTheme(false, "blue");

interface Prompt {
  title: string;
  choices: readonly string[];
  /** -1 cancels. */
  onSelect: (index: number) => void;
}

/** Stands in for a prompt of the system or a vendor. Cancel rejects with a `CancellationError`. */
export function promptForChoice<Choice extends string>(
  title: string,
  choices: readonly Choice[],
): Promise<Choice> {
  return new Promise((resolve, reject) => {
    function onSelect(index: number): void {
      const choice = choices[index];
      if (choice) {
        resolve(choice);
      } else {
        reject(new CancellationError(`The prompt "${title}" was cancelled`));
      }
    }
    DeviceEventEmitter.emit(PROMPT_EVENT, { title, choices, onSelect } satisfies Prompt);
  });
}

export default function ChoicePrompt(): ReactNode {
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(PROMPT_EVENT, setPrompt);
    return () => subscription.remove();
  }, []);

  function selectChoice(index: number): void {
    setPrompt(null);
    prompt?.onSelect(index);
  }

  if (!prompt) {
    return null;
  }
  return (
    <Modal transparent onRequestClose={() => selectChoice(-1)}>
      <ThemeProvider theme={THEME}>
        <View testID="stand-in-prompt" style={styles.backdrop}>
          <Card>
            <SectionHeading title={prompt.title} description="Development stand-in" />
            {prompt.choices.map((choice, index) => (
              <Button
                key={choice}
                variant="outlined"
                label={choice}
                onPress={() => selectChoice(index)}
              />
            ))}
            <Button variant="text" label="Cancel" onPress={() => selectChoice(-1)} />
          </Card>
        </View>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: "center",
    padding: 32,
    backgroundColor: THEME.colors.backdrop,
  },
});
