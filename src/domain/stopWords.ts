import { normalizeText } from '../utils/normalizeText';

const ENGLISH = `
  about above after again against all almost along already also always and another any anyone
  anything are aren around because been before behind being below beside between both but can
  cannot could couldn dear did didn does doesn doing don down during each even ever every few for
  from front get gets getting got had has hasn have haven having hello her here hers him his how
  into isn its just many may might more most much must near needs next nor not now off often once
  one only onto other our ours out outside over own please quite really regards same she should
  shouldn since some someone something still such than thank thanks that the their them then there
  these they this those through too under until upon very was wasn were weren what when where which
  while who whom why will with within without won would wouldn yet you your yours`;

const GERMAN = `
  aber alle allem allen aller alles als also andere anderen ans auch auf aus außer bei beim bereits
  bin bis bist bitte dabei dadurch dafür daher damit danke dann daran darauf das dass davon dazu
  dein deine dem den denn der deren des deshalb dessen dich die dies diese diesem diesen dieser
  dieses dir direkt doch dort durch ein eine einem einen einer eines einige einmal etwa etwas euch
  euer für ganz geehrte gegen gegenüber gewesen gibt grüße habe haben hallo hat hatte hatten hier
  hinter ich ihm ihn ihnen ihr ihre ihrem ihren ihrer immer ins ist jede jedem jeden jeder jedes
  jemand jetzt kann kein keine keinem keinen keiner können könnte leider liebe mal man mehr mein
  meine meinem meinen meiner mich mir mit muss müssen nach neben nicht nichts noch nun nur oder
  oft ohne schon sehr sein seine seinem seinen seiner seit sich sie sind soll sollen sollte sondern
  sowie über und uns unser unsere unserem unseren unserer unter viel viele vom von vor während war
  wäre waren warum was wegen weil welche wenn wer werden wie wieder wir wird worden wurde würde
  wurden zum zur zwischen`;

/** Normalized words of three or more letters that say nothing about the subject of a text. */
export const stopWords: ReadonlySet<string> = new Set(
  normalizeText(ENGLISH + GERMAN)
    .trim()
    .split(/\s+/),
);
