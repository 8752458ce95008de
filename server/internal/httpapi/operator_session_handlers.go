package httpapi

import (
	"context"
	"net/http"

	"porukam/server/internal/operator"
)

func (h *Handlers) SignInOperator(ctx context.Context, request SignInOperatorRequestObject) (SignInOperatorResponseObject, error) {
	signedIn, token, err := h.Operators.SignIn(ctx, *request.Body, getClientIP(ctx))
	cookie := h.formatOperatorCookie(token, int(operator.SessionLifetime.Seconds()))
	return SignInOperator200JSONResponse{Body: signedIn, Headers: SignInOperator200ResponseHeaders{SetCookie: cookie}}, err
}

func (h *Handlers) GetOperator(ctx context.Context, _ GetOperatorRequestObject) (GetOperatorResponseObject, error) {
	return GetOperator200JSONResponse(getOperatorPrincipal(ctx).Operator), nil
}

func (h *Handlers) SignOutOperator(ctx context.Context, _ SignOutOperatorRequestObject) (SignOutOperatorResponseObject, error) {
	err := h.Operators.SignOut(ctx, getOperatorPrincipal(ctx).SessionID)
	return SignOutOperator204Response{Headers: SignOutOperator204ResponseHeaders{SetCookie: h.formatOperatorCookie("", -1)}}, err
}

// formatOperatorCookie returns a Set-Cookie value. A negative maxAgeS deletes the cookie.
func (h *Handlers) formatOperatorCookie(token string, maxAgeS int) string {
	cookie := http.Cookie{
		Name: operatorCookieName, Value: token, Path: "/operator", MaxAge: maxAgeS,
		HttpOnly: true, Secure: !h.Config.IsCookieInsecure, SameSite: http.SameSiteStrictMode,
	}
	return cookie.String()
}
