import { useEffect, useState } from 'react';

/** Returns the time, renewed every `intervalMs`. React Compiler would cache a bare `new Date()`. */
export function useCurrentTime(intervalMs = 60_000): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
