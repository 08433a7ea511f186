import type { ReactNode } from 'react';
import { Screen } from '../Screen';
import { Loaded, type Source } from '../states';

interface ScreenLoaderProps<Data> {
  title: string;
  source: Source<Data>;
  /** Renders a whole `Screen`. */
  children(data: Data): ReactNode;
}

/** `Loaded` for a screen whose footer or state also depends on the data. */
export function ScreenLoader<Data>({ title, source, children }: ScreenLoaderProps<Data>) {
  if (source.data !== undefined) return children(source.data);
  return (
    <Screen title={title}>
      <Loaded from={source}>{() => null}</Loaded>
    </Screen>
  );
}
