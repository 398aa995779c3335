export { DeadEnd as default } from '../src/components/common/DeadEnd';
