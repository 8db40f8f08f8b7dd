def get_invitation_path(booking_or_share):
    return "/invitations/" + booking_or_share["invitationUrl"].rsplit("/", 1)[1]
