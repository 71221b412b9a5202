import { createPhone } from './createPhone';

window.createPhone = createPhone;
