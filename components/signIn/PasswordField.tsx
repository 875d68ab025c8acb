import { useState, type ComponentProps, type ReactElement } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";

export function PasswordField(props: ComponentProps<typeof TextField>): ReactElement {
  const [isShown, setShown] = useState(false);
  const eye = (
    <IconButton
      label={isShown ? "Hide password" : "Show password"}
      icon={isShown ? "eye-off-outline" : "eye-outline"}
      ink="muted"
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={eye}
      {...props}
    />
  );
}
