"""Connections to KakaoTalk, Instagram and Naver TalkTalk, behind one adapter interface."""
