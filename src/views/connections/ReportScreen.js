export {default} from '../reports/ReportPersonScreen';
