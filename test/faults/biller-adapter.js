function createRemoteMethod(method) {
  return async (input, signal) => {
    const response = await fetch(`${process.env.BILLER_URL}/${method}`, {
      method: 'POST',
      body: JSON.stringify(input),
      signal,
    });
    return response.json();
  };
}

/** Forwards to the one fake biller of the run, whose state outlives a killed server. */
export default Object.fromEntries(
  ['getAccount', 'submitPayment', 'getPaymentStatus'].map((method) => [
    method,
    createRemoteMethod(method),
  ])
);
