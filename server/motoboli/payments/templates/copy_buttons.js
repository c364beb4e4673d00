// Android's web view can deny navigator.clipboard; execCommand needs no permission.
const copyButtons = document.querySelectorAll('.copy-button');

function copyValue(event) {
  getSelection().selectAllChildren(event.target.previousElementSibling);
  const isCopied = document.execCommand('copy');
  for (const button of copyButtons) {
    button.textContent =
      isCopied && button === event.target ? 'Copied' : 'Copy';
  }
}

for (const button of copyButtons) {
  button.addEventListener('click', copyValue);
}
