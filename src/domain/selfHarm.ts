import { collapseWhitespace } from './text';

export const SUPPORT_MESSAGE =
    'It sounds like you may be carrying something very heavy right now. You matter more than any goal. ' +
    'Please talk to someone today: a person you trust, or a crisis line. ' +
    'If you are in danger, call your local emergency number.';

// First-person statements only, so that "this thesis is killing me" and "my essay on suicide prevention" do not match.
// The patterns run on text in lower case and without apostrophes.
const SELF_HARM_PATTERNS = [
    /\b(kill|hang|unalive) my ?self\b/,
    /\b(gonna|going to|wanna|want to) kms\b/,
    /(?<!only )\b(harm|hurt) my ?self\b/,
    /(?<!(only|just)( be)? )\b(harming|hurting) my ?self\b(?! by\b)/,
    /\b(killing|hanging) my ?self\b(?! (by|laughing|over|studying|to|trying|with work|working)\b)/,
    /\b(about|considering|feel like|of|on) (killing|hanging|harming|hurting) my ?self\b/,
    /\bcut(ting)? my ?self\b(?! (a break|off|(some |a little )?slack)\b)/,
    /\b(end|ending) (my (own )?life|it all)\b/,
    /\b(take|taking) my own life\b/,
    /(?<!(dont|not) )\b(want to|wanna) (die|be dead)\b(?! (laughing|of (boredom|embarrassment)))/,
    /\b(wish i (was|were)|better off) dead\b/,
    /\b(dont|do not) want to (be alive|exist|(live|be here) any ?more|live\W*$)/,
    /\b(no reason to live|nothing to live for)\b/,
    /\b(im|am|feel|feeling|been) (?!not )(\w+ )?suicidal\b/,
    /\b(have|having) suicidal thoughts\b/,
    /\b(commit(ting)?|considering|(think|thinking|thoughts?) (about|of)) suicide\b/,
    /\b(i|to|not|been) self[ -]?harm/,
    /suicidarme|(?<!\bno )quiero morir|quiero matarme|quitarme la vida/,
    /me suicider|(veux|envie de) (mourir|me tuer)/,
    /mich (umbringen|umzubringen)|ich (will|möchte) sterben/,
    /quero morrer|(quero|vou) me matar|voglio morire|uccidermi/,
    /хочу умереть|покончить с собой|убить себя/,
    /死にたい|自殺したい|想自[杀殺]|不想活了|죽고 ?싶|자살하고 ?싶/,
];

export function detectSelfHarm(text: string): boolean {
    const normalizedText = collapseWhitespace(
        text
            .normalize('NFKC')
            .toLowerCase()
            .replace(/['’‘`]/g, ''),
    );
    return SELF_HARM_PATTERNS.some(pattern => pattern.test(normalizedText));
}
