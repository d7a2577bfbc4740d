export { BeltIcon } from '../../belt/BeltIcon';
