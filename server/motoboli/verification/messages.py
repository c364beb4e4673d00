from motoboli.mail.sender import Mail
from motoboli.partners.models import Partner


def build_verified_mail(partner: Partner) -> Mail:
    return Mail(
        subject="Your MotoBoli account is verified",
        body=f"{partner.business_name} is verified. Open MotoBoli, add funds and start bidding.",
    )


def build_rejected_mail(partner: Partner) -> Mail:
    return Mail(
        subject="We could not verify your MotoBoli account",
        body=(
            f"We could not verify {partner.business_name}.\n\n"
            f"Reason: {partner.rejection_reason}\n\n"
            "Open MotoBoli to correct your details and send them again."
        ),
    )


def build_suspended_mail(partner: Partner) -> Mail:
    return Mail(
        subject="Your MotoBoli account is suspended",
        body=(
            f"The account of {partner.business_name} is suspended.\n\n"
            f"Reason: {partner.suspension_reason}\n\n"
            "Any bid that you lead still stands. Our team can pay out your available balance."
        ),
    )


def build_reinstated_mail(partner: Partner) -> Mail:
    return Mail(
        subject="Your MotoBoli account is active again",
        body=f"{partner.business_name} can sign in and bid again.",
    )
