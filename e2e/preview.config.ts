// A test's later page loads then ask for none of the app's files again.
export default { preview: { headers: { 'Cache-Control': 'max-age=600' } } };
