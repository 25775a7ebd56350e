/** AsyncStorage writes to localStorage, which tabs share. Each tab must be a separate phone. */
export function isolateTabStorage() {
  Object.defineProperty(window, 'localStorage', { value: sessionStorage });
}
