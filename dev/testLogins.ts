export const DRIVER_KINDS = ["free", "premium", "lapsed", "moderator"] as const;

export type DriverKind = (typeof DRIVER_KINDS)[number];

export interface Login {
  id: string;
  email: string;
  password: string;
}

export function loginOf(id: string): Login {
  return { id, email: `${id}@ompad.test`, password: "ompad-dev-password" };
}
