import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { Column } from './Stack';

const DialogCountContext = createContext<(update: (count: number) => number) => void>(() => {});

/** Hides `children` from screen readers while a dialog is open; `aria-modal` works only on iOS. */
export function DialogBackground({ children }: { children: ReactNode }) {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <DialogCountContext value={setDialogCount}>
      {/* A view that starts to need a native node would re-parent everything inside it. */}
      <Column shouldFill collapsable={false} aria-hidden={dialogCount > 0}>
        {children}
      </Column>
    </DialogCountContext>
  );
}

/** Counts the calling component as an open dialog while it is mounted. */
export function useDialogRegistration(): void {
  const setDialogCount = useContext(DialogCountContext);
  useEffect(() => {
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, [setDialogCount]);
}
