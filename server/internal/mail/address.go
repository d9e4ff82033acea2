package mail

import (
	netmail "net/mail"
	"strings"

	"stowmap/server/internal/apperror"
)

const maxAddressBytes = 254

// NormalizeAddress trims and lowercases an address. It returns an apperror.InvalidEmail error for
// anything but one bare address, such as a list or an address with a display name.
func NormalizeAddress(input string) (string, error) {
	address := strings.ToLower(strings.TrimSpace(input))
	parsed, err := netmail.ParseAddress(address)
	_, domain, _ := strings.Cut(address, "@")
	if err != nil || parsed.Address != address || !strings.Contains(domain, ".") || len(address) > maxAddressBytes {
		return "", apperror.Errorf(apperror.InvalidEmail, "email must be one address of at most %d bytes", maxAddressBytes)
	}
	return address, nil
}
