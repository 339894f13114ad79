import { useState } from 'react';

/** Tracks which row's menu is open. `target` outlives the menu, for the sheets that follow it. */
export function useMenuTarget() {
  const [{ target, visible }, setMenu] = useState({ target: null, visible: false });
  return {
    target,
    visible,
    openMenu: (nextTarget) => setMenu({ target: nextTarget, visible: true }),
    closeMenu: () => setMenu((menu) => ({ ...menu, visible: false })),
  };
}
