async function requestFaultMode(feedUrl, requestOptions) {
    const response = await fetch(`${feedUrl}/dev/fault`, requestOptions);

    if (!response.ok) {
        throw new Error(`${response.url} responded with status ${response.status}: ${await response.text()}`);
    }

    return response;
}

export async function getFaultMode(feedUrl) {
    const response = await requestFaultMode(feedUrl);

    return (await response.json()).mode;
}

export async function setFaultMode(feedUrl, mode) {
    await requestFaultMode(feedUrl, {method: 'PUT', headers: {'Content-Type': 'application/json'}, body: JSON.stringify({mode})});
}
