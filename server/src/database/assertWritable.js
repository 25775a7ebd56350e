const READ_ONLY_CODE = '25006';

/** Throws the error of a refused write if the pg `connection` is read-only, as on a standby. */
export async function assertWritable(connection) {
  const { rows } = await connection.query('SHOW transaction_read_only');
  if (rows[0].transaction_read_only === 'on') {
    throw Object.assign(new Error('The database is read-only'), { code: READ_ONLY_CODE });
  }
}
