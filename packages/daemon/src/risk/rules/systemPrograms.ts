import type { RuleTable } from '../programRule';

export const SYSTEM_PROGRAM_RULES: RuleTable = {
    'sudo sudoedit su doas pkexec run0 runuser runas chroot nsenter unshare setcap setfacl chown chgrp chattr chflags visudo':
        'raises_privilege',
    'mkfs mke2fs mkswap newfs wipefs blkdiscard fdisk sfdisk cfdisk gdisk sgdisk parted cryptsetup hdparm mdadm badblocks':
        'destroys_data',
    'lvremove lvreduce vgremove pvremove dropdb dropuser': 'destroys_data',
    'kill pkill killall xkill fuser taskkill reboot shutdown halt poweroff init telinit': 'changes_system',
    'mount umount swapon swapoff losetup blockdev fsck e2fsck tune2fs resize2fs modprobe insmod rmmod grub-install':
        'changes_system',
    'useradd userdel usermod adduser deluser groupadd groupdel groupmod passwd chpasswd chsh dscl': 'changes_system',
    'iptables ip6tables nft ufw firewall-cmd pfctl route ifup ifdown nmcli networksetup setenforce': 'changes_system',
    'at batch systemd-run csrutil spctl nvram pmset tmutil update-alternatives timedatectl hostnamectl':
        'changes_system',
    'security secret-tool pass gopass op bw keyctl ssh-add ssh-keygen gpg gpg2 keytool': 'reads_credentials',
    'systemctl launchctl service diskutil zfs zpool btrfs defaults': {
        reason: 'changes_system',
        subcommands: {
            'status show list list-units list-unit-files is-active is-enabled info get read': 'runs_program',
        },
    },
    'apt apt-get aptitude dnf yum zypper apk pacman dpkg rpm snap flatpak brew port nix-env choco winget': {
        reason: 'changes_system',
        subcommands: { 'list search show info outdated doctor deps': 'runs_program' },
    },
    crontab: { reason: 'runs_program', patterns: { changes_system: /^(?!-l$)/ } },
    sysctl: { reason: 'runs_program', patterns: { changes_system: /=|-[wp]|--system/ } },
    'ip ifconfig': {
        reason: 'runs_program',
        patterns: { changes_system: /\b(add|del|delete|set|flush|replace|up|down|exec)\b/ },
    },
    journalctl: { reason: 'reads_outside_project', patterns: { destroys_data: /--(vacuum|rotate)/ } },
    history: { reason: 'reads_credentials', options: { destroys_data: '-c -d -w' } },
};
