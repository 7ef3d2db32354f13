export { GUIDE_FRAMING, guideFaceBox } from './advice';
export { aimFor, type Aim } from './aim';
export * from './angles';
export * from './guide';
export { turnDirection, type Instruction } from './instruction';
export * from './still';
