export const chooseFile = (attributes: Record<string, string> = {}) =>
  new Promise<File | null>(resolve => {
    const input = document.createElement('input');
    Object.entries({...attributes, type: 'file'}).forEach(([name, value]) =>
      input.setAttribute(name, value),
    );
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
