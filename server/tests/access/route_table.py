"""Who may call each route, with a valid request. A call that ends a resource follows its uses."""

from functools import partial

from tests.access.calls import Access, Call
from tests.access.scenario import CHANGE, DATE, NEW_EMAIL, NEW_PHONE, SIGN_IN_PHONE
from tests.support.club_api import THUMBNAIL, VIDEO

# Routes that OpenAPI does not describe.
SOCKET_PATHS = {"/live/clubs/{id}", "/live/bookings/{id}"}
PUBLIC_PAGE_PATHS = {
    "/invite/{token}",
    "/open/{kind}/{id}",
    "/.well-known/apple-app-site-association",
    "/.well-known/assetlinks.json",
}


def list_calls(scenario):
    return [
        *list_public_calls(scenario),
        *list_signed_in_reads(scenario),
        *list_signed_in_writes(scenario),
        *list_member_calls(scenario),
        *list_club_calls(scenario),
        Call(Access.SIGNED_IN, scenario.newcomer.token, "deleteAccount"),
        Call(Access.SIGNED_IN, scenario.owner.token, "signOut"),
    ]


def list_public_calls(scenario):
    call = partial(Call, Access.PUBLIC, None)
    return [
        call("checkLiveness"),
        call("checkReadiness"),
        call("listCities"),
        call("getLegalLinks"),
        call("verifySmsCode", body={"phone": SIGN_IN_PHONE, "code": scenario.sign_in_code}),
        call("requestSmsCode", body={"phone": SIGN_IN_PHONE}),
        call("createAppleNonce"),
        call("signInWithApple", body=scenario.apple_credential),
        call("receivePaymentCallback", scenario.private_ids["payment"]),
    ]


def list_signed_in_reads(scenario):
    call = partial(Call, Access.SIGNED_IN, scenario.owner.token)
    return [
        call("getProfile"),
        call("getDeletionQuote"),
        call("listClubs"),
        call("getClub", scenario.club_id),
        call("listClubSlots", scenario.club_id, query={"date": DATE}),
        call("searchAvailability", query={"date": DATE}),
        call("getSlotQuote", str(scenario.free_slot.id), query={"playerCount": 4}),
        call("listBookings"),
        call("listPastPartners"),
        call("listPayments"),
        call("getPaymentSummary"),
        call("listSavedCards"),
        call("listNotifications"),
        call("listGames"),
        call("getGame", scenario.open_game["id"]),
        call("listPartners"),
        call("getPlayerProfile", scenario.friend.id),
        call("getStats"),
        call("listResults"),
        call("listActivities"),
        call("listRegisteredActivities"),
        call("getActivity", scenario.tournament_id),
        call("getBracket", scenario.drawn_tournament_id),
        call("getTournamentMatch", scenario.match_id),
        call("listClips", query={"bookingId": scenario.private_ids["recorded_booking"]}),
        call("listSlotAlerts"),
    ]


def list_signed_in_writes(scenario):
    call = partial(Call, Access.SIGNED_IN, scenario.owner.token)
    booking_body = {
        "slotId": str(scenario.free_slot.id),
        "playerCount": 4,
        "visibility": "private",
        "invitees": [{"phone": scenario.friend.phone, "label": "Omer"}],
        "expectedPriceAgorot": scenario.free_slot.price_agorot,
    }
    return [
        call("updateProfile", body={"displayName": "Noa", "homeCity": "tel-aviv"}),
        call("setPushToken", body={"token": "device-push-token", "platform": "ios"}),
        call("verifyPhone", body={"phone": NEW_PHONE, "code": scenario.phone_code}),
        call("verifyEmail", body={"email": NEW_EMAIL, "code": scenario.email_code}),
        call("requestEmailCode", body={"email": NEW_EMAIL}),
        call("removeEmail"),
        call("createBooking", body=booking_body),
        call("joinGame", scenario.open_game["id"]),
        call("createSlotAlert", body=scenario.alert_body),
        call("createRegistration", scenario.tournament_id),
        call(
            "setTournamentPartner", scenario.tournament_id, body={"partnerId": scenario.friend.id}
        ),
        call("markInboxRead"),
        call("savePartner", scenario.friend.id),
        call("listSavedPartners"),
        call("deleteSavedPartner", scenario.friend.id),
        call("blockPlayer", scenario.friend.id),
        call("listBlockedPlayers"),
        call("unblockPlayer", scenario.friend.id),
        call("createReport", body={"userId": scenario.friend.id, "reason": "spam", "details": ""}),
    ]


def list_member_calls(scenario):
    ids = scenario.private_ids
    call = partial(Call, Access.MEMBER, scenario.owner.token)
    friend_call = partial(Call, Access.MEMBER, scenario.friend.token)
    accepting_call = partial(Call, Access.MEMBER, scenario.accepting_invitee.token)
    declining_call = partial(Call, Access.MEMBER, scenario.declining_invitee.token)
    change_body = {"change": CHANGE, "quoteId": scenario.quote_id}
    payment_body = {"shareId": ids["friend_share"], "expectedAmountAgorot": 6250}
    return [
        call("getBooking", ids["booking"]),
        call("getBookingBreakdown", ids["booking"]),
        call("getBookingResult", ids["booking"]),
        call("getRebookingOffer", ids["booking"]),
        call("listMessages", ids["booking"]),
        call("getChatSummary", ids["booking"]),
        call("sendMessage", ids["booking"], body={"text": "See you"}),
        call("advanceReadMarker", ids["booking"], body={"messageId": ids["message"]}),
        call("sendPaymentReminder", ids["booking"], body={"userId": scenario.friend.id}),
        friend_call("createPayment", body=payment_body),
        call("quoteBookingChange", ids["booking"], body={"change": CHANGE}),
        call("applyBookingChange", ids["booking"], body=change_body),
        accepting_call("getInvitation", ids["accepted_token"]),
        accepting_call("acceptInvitation", ids["accepted_token"]),
        declining_call("declineInvitation", ids["declined_token"]),
        call("getPayment", ids["payment"]),
        call("deleteSavedCard", ids["card"]),
        call("markNotificationRead", ids["notification"]),
        call("submitResult", body=scenario.result_body),
        call("getResult", ids["result"]),
        friend_call("confirmResult", ids["result"]),
        friend_call("disputeResult", ids["disputable_result"]),
        call("getRegistrationRefundQuote", ids["registration"]),
        call("cancelRegistration", ids["registration"], body={"expectedRefundAgorot": 0}),
        call("getClip", ids["clip"]),
        call("deleteSlotAlert", ids["alert"]),
    ]


def list_club_calls(scenario):
    call = partial(Call, Access.CLUB, scenario.club_system.key)
    clip_fields = {
        "courtId": scenario.club_system.court.external_id,
        "start": "2027-01-12T17:20:00Z",
        "durationSec": 8,
    }
    return [
        call("listClubReservations"),
        call("uploadClip", body=clip_fields, files={"video": VIDEO, "thumbnail": THUMBNAIL}),
        call("cancelClubReservation", scenario.private_ids["recorded_booking"]),
    ]
