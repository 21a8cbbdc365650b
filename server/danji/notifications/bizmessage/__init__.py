"""Adapter for Kakao i Connect Message (BizMessage): AlimTalk, SMS and LMS."""
