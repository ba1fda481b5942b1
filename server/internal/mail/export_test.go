package mail

import (
	"crypto/tls"
	"crypto/x509"
)

// TrustCertificate replaces the system's roots, which a test cannot change on every platform.
func (s *SMTPSender) TrustCertificate(certificate *x509.Certificate, host string) error {
	roots := x509.NewCertPool()
	roots.AddCert(certificate)
	return s.client.SetTLSConfig(&tls.Config{RootCAs: roots, ServerName: host})
}
