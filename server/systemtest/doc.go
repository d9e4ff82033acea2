// Package systemtest tests the production binary against PostgreSQL, Redis and SMTP servers that
// each test starts for itself and can therefore stop.
package systemtest
