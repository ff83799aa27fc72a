export default {
  validation: {
    lineTooLong: 'At most 200 characters',
    dayPassed: 'This date has passed',
    fee: 'Enter an amount in dollars, such as 75 or 75.50',
    reasonRequired: 'Enter a reason for declining',
    recipientRequired: 'Choose at least one recipient',
    tooManyRecipients: 'At most 20 recipients',
    nothingToShare: 'Tick the summary or at least one attempt',
  },
};
