export async function progressInputs(rider) {
  const { entries } = await rider.call('getThresholds');
  const { celebrations } = await rider.call('getRecords');
  return {
    ids: { thresholds: entries[0].id, celebrations: celebrations[0].id },
    fields: {
      value: 255,
      effectiveDate: '2027-02-01',
      watts: 300,
      state: 'seen',
      hour: 7,
      monday: '2027-02-22',
    },
    fieldsOf: { thresholds: { kind: 'ftp' }, ability: { kind: 'ftp' } },
  };
}
