import {singleRecord} from './records';

// Match receipts and reports that wait for a connection.
const storedUploads = singleRecord('uploads', {receipts: [], reports: []});

export {storedUploads};
