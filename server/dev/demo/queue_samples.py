"""Invented texts for the Moderator's queues."""

VOLUNTEER_APPLICATIONS = (
    (
        "food",
        "I can help in the kitchen on Tuesdays and at festivals. I have cooked for large groups"
        " before.",
    ),
    ("maintenance", "Retired electrician. Free most mornings."),
    (
        "event_ops",
        "I managed the queues at our housing society’s Ganeshotsav and would like to help on "
        "festival days.",
    ),
    ("food", "मैं हर रविवार भंडारे में सेवा करना चाहती हूँ।"),
    ("other", "I am an accountant and can help with the books for a few hours each week."),
    ("event_ops", "I can run the sound system for bhajans and satsangs."),
    ("maintenance", "Happy to look after the garden and the tulsi beds."),
)

INQUIRIES = (
    (
        "Hall for a katha in March",
        "We would like to hold a three-day katha and expect about 150 people.\n\nIs the main "
        "hall free in the second week of March, and may we bring our own cook?",
    ),
    (
        "Receipt for my December gift",
        "Could you send the receipt again? I changed my phone and lost the message.",
    ),
    ("Wheelchair access", "My father uses a wheelchair. Is there a ramp at the side gate?"),
    ("Yoga for children", "Do you have a batch for ages eight to twelve?"),
    ("आरती का समय", "क्या सर्दियों में संध्या आरती का समय बदलता है?"),
    (
        "Donating blankets",
        "Our office has collected sixty blankets for the winter drive. When can we bring them?",
    ),
    (
        "Lost spectacles",
        "I think I left them near the shoe stand on Tuesday evening. They have a brown frame.",
    ),
    ("Staying overnight", "Does the ashram have rooms for two senior citizens for one weekend?"),
    (
        "Sponsoring a bhandara",
        "We would like to sponsor a meal in memory of my mother. What does it cost?",
    ),
)

PROGRAMME_SESSIONS = (
    ("yoga", "Morning batch, 6:30 am"),
    ("meditation", "Beginners’ weekend"),
    ("clinic", "Eye check-up camp"),
    ("yoga", "Seniors’ batch, 5 pm"),
    ("meditation", "Silent retreat"),
)
