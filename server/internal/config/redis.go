package config

import (
	"errors"

	"github.com/redis/go-redis/v9"
)

// Redis configures the job queue and live updates.
type Redis struct {
	URL string `env:"REDIS_URL" envDefault:"redis://localhost:6379"`
	// Namespace names the job queue and the pub/sub channel. Instances that share a database share it.
	Namespace string `env:"REDIS_NAMESPACE" envDefault:"stowmap"`
}

// NewClient returns a client that connects on first use, so that Redis may be down at start-up.
func (r Redis) NewClient() (*redis.Client, error) {
	options, err := redis.ParseURL(r.URL)
	if err != nil {
		// The parser's error quotes the URL, including its password.
		return nil, errors.New("REDIS_URL must have the form redis://user:password@host:port/database")
	}
	options.ContextTimeoutEnabled = true
	return redis.NewClient(options), nil
}
