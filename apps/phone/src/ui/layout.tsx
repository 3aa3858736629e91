import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { space, type Space } from './theme.ts';

interface LayoutProps {
  children?: ReactNode;
  gap?: Space;
  align?: 'stretch' | 'center' | 'flex-start' | 'flex-end';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** One under another. */
export function Stack({ children, gap = 'md', align = 'stretch', grow }: LayoutProps): ReactElement {
  return <View style={[{ gap: space[gap], alignItems: align }, grow && { flex: 1 }]}>{children}</View>;
}

interface InlineProps extends LayoutProps {
  /** Pushes the children to opposite ends. */
  spread?: boolean;
  wrap?: boolean;
}

/** Side by side, in reading order. */
export function Inline({
  children,
  gap = 'sm',
  align = 'center',
  grow,
  spread,
  wrap,
}: InlineProps): ReactElement {
  return (
    <View
      style={[
        { flexDirection: 'row', gap: space[gap], alignItems: align },
        grow && { flex: 1 },
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap', maxWidth: '100%' },
      ]}
    >
      {children}
    </View>
  );
}
