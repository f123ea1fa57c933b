export {default as messages} from './en.json';
