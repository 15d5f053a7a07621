import '@fontsource-variable/roboto';
import './panel.css';

import { createRoot } from 'react-dom/client';

import { Workbench } from './Workbench';

createRoot(document.getElementById('root')!).render(<Workbench />);
