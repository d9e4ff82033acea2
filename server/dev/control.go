package main

import (
	"context"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"stowmap/server/internal/account"
	"stowmap/server/internal/app"
	"stowmap/server/internal/database"
	"stowmap/server/internal/plan"
)

// controller implements the routes through which tests and the seed script prepare state.
type controller struct {
	instance *app.App
	clock    *offsetClock
}

type sessionRequest struct {
	Email string `binding:"email,lowercase" json:"email"`
}

type planRequest struct {
	Email string    `binding:"email,lowercase" json:"email"`
	Plan  plan.Plan `binding:"required"        json:"plan"`
}

type clockRequest struct {
	Milliseconds int64 `binding:"min=0" json:"milliseconds"`
}

// newControlHandler serves only local programs, although the API is open to the whole network.
func newControlHandler(instance *app.App, clock *offsetClock) http.Handler {
	c := controller{instance: instance, clock: clock}
	router := gin.New()
	router.Use(requireLoopback)
	router.POST("/dev/start-session", adaptAction(c.startSession))
	router.POST("/dev/set-plan", adaptAction(c.setPlan))
	router.POST("/dev/advance-clock", adaptAction(c.advanceClock))
	router.POST("/dev/run-purge", adaptAction(c.runPurge))
	router.POST("/dev/rotate-epoch", adaptAction(c.rotateEpoch))
	return http.NewCrossOriginProtection().Handler(router)
}

func (c controller) startSession(ctx context.Context, request sessionRequest) (gin.H, error) {
	session, err := c.instance.Auth.StartSession(ctx, request.Email)
	return gin.H{"refreshToken": session.RefreshToken}, err
}

func (c controller) setPlan(ctx context.Context, request planRequest) (gin.H, error) {
	user, err := account.FindOrCreateUser(c.instance.DB.WithContext(ctx), request.Email, c.clock.Now())
	if err != nil {
		return nil, err
	}
	user, err = c.instance.Accounts.SetPlan(ctx, user.ID, request.Plan)
	return gin.H{"plan": user.Plan}, err
}

func (c controller) advanceClock(_ context.Context, request clockRequest) (gin.H, error) {
	c.clock.Advance(time.Duration(request.Milliseconds) * time.Millisecond)
	return gin.H{"now": c.clock.Now()}, nil
}

func (c controller) runPurge(ctx context.Context, _ struct{}) (gin.H, error) {
	return gin.H{}, c.instance.Jobs.RunPurges(ctx)
}

func (c controller) rotateEpoch(ctx context.Context, _ struct{}) (gin.H, error) {
	epoch, err := database.RotateEpoch(c.instance.DB.WithContext(ctx), c.clock.Now())
	return gin.H{"databaseEpoch": epoch.ID}, err
}

func adaptAction[Request any](action func(context.Context, Request) (gin.H, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		var request Request
		if err := c.ShouldBindJSON(&request); err != nil {
			c.String(http.StatusBadRequest, "%v", err)
			return
		}
		result, err := action(c.Request.Context(), request)
		if err != nil {
			c.String(http.StatusInternalServerError, "%v", err)
			return
		}
		c.JSON(http.StatusOK, result)
	}
}

func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatus(http.StatusForbidden)
	}
}
