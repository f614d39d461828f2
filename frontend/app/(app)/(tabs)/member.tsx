export { MemberArea as default } from '@/components/member/MemberArea';
