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
	return SignOut204Response{}, h.Users.SignOut(ctx, getPrincipal(ctx))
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

func (h *Handlers) UpdateUser(ctx context.Context, request UpdateUserRequestObject) (UpdateUserResponseObject, error) {
	user, err := h.Users.UpdateUser(ctx, getUser(ctx).ID, *request.Body)
	return UpdateUser200JSONResponse(user.ToAPI()), err
}

func (h *Handlers) PreviewDeletion(ctx context.Context, _ PreviewDeletionRequestObject) (PreviewDeletionResponseObject, error) {
	preview, err := h.Users.PreviewDeletion(ctx, getUser(ctx).ID)
	return PreviewDeletion200JSONResponse(preview), err
}

func (h *Handlers) DeleteUser(ctx context.Context, _ DeleteUserRequestObject) (DeleteUserResponseObject, error) {
	return DeleteUser204Response{}, h.Users.DeleteUser(ctx, getUser(ctx).ID)
}
