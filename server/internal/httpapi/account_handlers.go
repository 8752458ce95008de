package httpapi

import "context"

func (h *Handlers) RequestSignInCode(ctx context.Context, request RequestSignInCodeRequestObject) (RequestSignInCodeResponseObject, error) {
	code, err := h.Auth.RequestCode(ctx, request.Body.Phone, getClientIP(ctx))
	return RequestSignInCode200JSONResponse(code), err
}

func (h *Handlers) VerifySignInCode(ctx context.Context, request VerifySignInCodeRequestObject) (VerifySignInCodeResponseObject, error) {
	session, err := h.Auth.VerifyCode(ctx, *request.Body, getClientIP(ctx))
	return VerifySignInCode200JSONResponse(session), err
}

func (h *Handlers) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.Auth.SignOut(ctx, getPrincipal(ctx).SessionID)
}

func (h *Handlers) SignUp(ctx context.Context, request SignUpRequestObject) (SignUpResponseObject, error) {
	user, err := h.Users.SignUp(ctx, getPrincipal(ctx), *request.Body)
	return SignUp201JSONResponse(user.ToAPI()), err
}

func (h *Handlers) GetUser(ctx context.Context, _ GetUserRequestObject) (GetUserResponseObject, error) {
	user := getPrincipal(ctx).User
	if user == nil {
		return nil, errSignUpRequired
	}
	return GetUser200JSONResponse(user.ToAPI()), nil
}
