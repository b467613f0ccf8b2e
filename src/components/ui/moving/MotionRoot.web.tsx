export { Fragment as MotionRoot } from 'react';
