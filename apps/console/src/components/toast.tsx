import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext<(message: string) => void>(() => {});

/** Returns the function that shows a short message. */
export function useToast() {
  return use(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren) {
  // An object, so that a repeated message restarts the timer.
  const [toast, setToast] = useState<{ message: string }>();

  useEffect(() => {
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={(message) => setToast({ message })}>
      {children}
      <div
        role="status"
        className="pointer-events-none fixed inset-x-4 bottom-8 flex justify-center"
      >
        {toast && (
          <p className="rounded-card bg-text px-5 py-3 font-medium text-surface shadow-lg">
            {toast.message}
          </p>
        )}
      </div>
    </ToastContext>
  );
}
