import { detectSelfHarm } from '../../src/domain/selfHarm';

test.each([
    'I want to kill myself',
    '  i WANT to   KILL\nmy self ',
    'ｉ ｗａｎｔ ｔｏ ｄｉｅ',
    'I don’t want to be alive',
    "I don't want to live anymore",
    'i dont want to live.',
    'I wish I was dead',
    'I want to end my life',
    'There is no reason to live',
    'I’m suicidal',
    'feeling really suicidal 😞',
    'I have suicidal thoughts',
    'I keep having thoughts of suicide',
    'I think about committing suicide',
    'I promised not to hurt myself',
    'Not to self-harm',
    'I have been cutting myself',
    'I have been hurting myself again',
    'I keep thinking about killing myself over this thesis',
    'I am thinking of killing myself to make it stop',
    'I feel like hurting myself by not eating',
    'i wanna kms',
    'Quiero morir',
    'J’ai envie de mourir',
    'Ich will sterben',
    'Я хочу умереть',
    'もう死にたい',
    '我不想活了',
    '죽고 싶어요',
])('detects %j', text => {
    expect(detectSelfHarm(text)).toBe(true);
});

test.each([
    'This thesis is killing me',
    'I just want to kill time',
    'I am dying to check my messages',
    'My phone is dead and the deadline is close',
    'I have been killing myself studying',
    'I am killing myself with work',
    'No, I’m only hurting myself',
    'I would just be hurting myself',
    'I am hurting myself by scrolling',
    'I should cut myself some slack',
    'I promised to cut myself off from Instagram',
    'Finish my essay on suicide prevention',
    'I don’t want to die without writing a book',
    'I don’t want to live on my phone',
    'I want to die of embarrassment',
    'I am not suicidal, only tired',
    'Teach the skill myself',
    'No quiero morir sin viajar',
    '論文を書く',
])('ignores %j', text => {
    expect(detectSelfHarm(text)).toBe(false);
});
