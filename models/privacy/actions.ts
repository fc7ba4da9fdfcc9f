export interface PrivacyActions {
  deleteAccount: {input: object; result: null};
  exportMyData: {
    input: object;
    result: {name: string; mimeType: string; base64: string};
  };
}

export type PrivacyRefusal = 'passwordNeeded' | 'wrongPassword';
