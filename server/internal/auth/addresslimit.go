package auth

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"uptower/internal/problem"
)

const (
	addressLimitWindow = 10 * time.Minute
	// One IPv6 subscriber controls a whole network of this size.
	ipv6PrefixBits = 64
)

// LimitAddress counts a sign-in request from clientAddress, and returns a 429 for each one beyond
// AddressRequestLimit in the current window.
func (s *Service) LimitAddress(ctx context.Context, clientAddress string) error {
	now := s.Now()
	var requestCount int
	var windowStart time.Time
	err := s.Pool.QueryRow(ctx, `
		INSERT INTO address_request_counts AS counts (address, window_start, request_count) VALUES ($1, $2, 1)
		ON CONFLICT (address) DO UPDATE SET
			request_count = CASE WHEN counts.window_start > $3 THEN counts.request_count + 1 ELSE 1 END,
			window_start = CASE WHEN counts.window_start > $3 THEN counts.window_start ELSE $2 END
		RETURNING request_count, window_start`,
		normalizeAddress(clientAddress), now, now.Add(-addressLimitWindow)).Scan(&requestCount, &windowStart)
	if err != nil {
		return fmt.Errorf("count requests from %s: %w", clientAddress, err)
	}
	if requestCount > s.AddressRequestLimit {
		return problem.RateLimited("too many sign-in requests from this address", windowStart.Add(addressLimitWindow))
	}
	return nil
}

func normalizeAddress(clientAddress string) string {
	if address, err := netip.ParseAddr(clientAddress); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6PrefixBits).Masked().String()
	}
	return clientAddress
}
