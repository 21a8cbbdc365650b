import './styles/base.css';

import { startTransition } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from './App';
import { initializeTranslations } from './i18n';
import type { PageData } from './types';

const pageData: PageData = JSON.parse(document.getElementById('page-data')!.textContent);

// A page restored from the back-forward cache would show the draft of an order already placed.
window.addEventListener('pageshow', event => {
  if (event.persisted) {
    location.reload();
  }
});

initializeTranslations();
const root = createRoot(document.getElementById('root')!);
// A transition renders in short tasks, so that the first render does not block a slow phone.
startTransition(() => root.render(<App pageData={pageData} />));
