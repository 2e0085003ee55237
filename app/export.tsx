export { ExportForm as default } from '@/components/reports/ExportForm';
