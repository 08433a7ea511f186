/** Parameters by the name of a tab, screen or sheet. Each feature adds its own with `declare module`. */
// biome-ignore lint/suspicious/noEmptyInterface: filled by declaration merging
export interface Routes {}

export type RouteName = keyof Routes;

/** A name and its parameters, as `go` takes them. */
export type Destination = {
  [Name in RouteName]: undefined extends Routes[Name]
    ? [name: Name, params?: Routes[Name]]
    : [name: Name, params: Routes[Name]];
}[RouteName];

export interface ScreenProps<Name extends RouteName> {
  params: Routes[Name];
}

export interface SheetProps<Name extends RouteName> extends ScreenProps<Name> {
  onClose(): void;
}
