// Package keyring holds the server's secret keys. The first key signs and encrypts; every key
// verifies and decrypts, which allows rotation without ending sessions.
package keyring

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
)

const keySize = 32

// ErrUndecryptable means that no key decrypts a ciphertext.
var ErrUndecryptable = errors.New("no key decrypts the ciphertext")

// Keyring is an ordered list of keys.
type Keyring struct {
	signingKeys [][]byte
	ciphers     []cipher.AEAD
}

// New derives a signing key and an encryption key from each base64-encoded 32-byte key.
func New(encodedKeys []string) (*Keyring, error) {
	if len(encodedKeys) == 0 {
		return nil, errors.New("at least one key is required")
	}
	keyring := &Keyring{}
	for index, encodedKey := range encodedKeys {
		secret, err := base64.StdEncoding.DecodeString(strings.TrimSpace(encodedKey))
		if err != nil || len(secret) != keySize {
			return nil, fmt.Errorf("the key at index %d is not %d bytes in base64", index, keySize)
		}
		if err := keyring.addKey(secret); err != nil {
			return nil, err
		}
	}
	return keyring, nil
}

func (k *Keyring) addKey(secret []byte) error {
	derived, err := hkdf.Key(sha256.New, secret, nil, "woolwren", 2*keySize)
	if err != nil {
		return err
	}
	block, err := aes.NewCipher(derived[:keySize])
	if err != nil {
		return err
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return err
	}
	k.ciphers = append(k.ciphers, aead)
	k.signingKeys = append(k.signingKeys, derived[keySize:])
	return nil
}

// GetSigningKeys returns the HMAC keys, the issuing key first.
func (k *Keyring) GetSigningKeys() [][]byte { return k.signingKeys }

// Seal encodes value as JSON and encrypts it with AES-GCM.
func (k *Keyring) Seal(value any) ([]byte, error) {
	plaintext, err := json.Marshal(value)
	if err != nil {
		return nil, fmt.Errorf("encode the value to seal: %w", err)
	}
	return k.ciphers[0].Seal(nil, nil, plaintext, nil), nil
}

// Open decrypts a result of Seal into target.
func (k *Keyring) Open(ciphertext []byte, target any) error {
	for _, aead := range k.ciphers {
		if plaintext, err := aead.Open(nil, nil, ciphertext, nil); err == nil {
			return json.Unmarshal(plaintext, target)
		}
	}
	return ErrUndecryptable
}

// HashSecret returns a digest under which a high-entropy secret can be looked up without storing it.
func HashSecret(secret string) string {
	digest := sha256.Sum256([]byte(secret))
	return hex.EncodeToString(digest[:])
}
