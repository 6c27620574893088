import {
  createContext,
  Fragment,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

type Place = (id: string, layer: ReactNode) => void;

const PlaceContext = createContext<Place>(() => undefined);

type WithChildren = { children: ReactNode };

/**
 * Draws sheets and dialogs above the app. A native modal would cover the toasts, and on iOS it gets
 * in the way of the share sheet.
 */
export function OverlayHost({ children }: WithChildren): ReactElement {
  const [layers, setLayers] = useState(new Map<string, ReactNode>());
  const place = useCallback<Place>((id, layer) => {
    setLayers(
      (before) =>
        new Map([...new Map(before).set(id, layer)].filter(([, shown]) => shown !== null)),
    );
  }, []);
  const covered = layers.size > 0 && { 'aria-hidden': true, inert: true };

  return (
    <PlaceContext value={place}>
      <View role="main" collapsable={false} style={styles.app} {...covered}>
        {children}
      </View>
      {[...layers].map(([id, layer]) => (
        <Fragment key={id}>{layer}</Fragment>
      ))}
    </PlaceContext>
  );
}

/**
 * Its children are drawn in the host, one commit later. So they cannot use a screen's navigation
 * hooks, and a text field's state has to live among them, or each keystroke is briefly undone.
 */
export function Portal({ children }: WithChildren): null {
  const id = useId();
  const place = useContext(PlaceContext);
  useLayoutEffect(() => place(id, children), [place, id, children]);
  useLayoutEffect(() => () => place(id, null), [place, id]);
  return null;
}

const styles = StyleSheet.create({ app: { flex: 1 } });
