import type { ComponentProps, ReactElement } from "react";
import { TextField } from "@/components/ui/TextField";

export function EmailField(props: Omit<ComponentProps<typeof TextField>, "label">): ReactElement {
  return (
    <TextField
      label="E-mail address"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
